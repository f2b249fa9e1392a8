// Loaded lazily in place of the SDK itself, whose named exports a bundle loses when it is imported lazily as CommonJS.
export { S3 } from '@aws-sdk/client-s3';
