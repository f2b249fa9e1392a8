# Never built: see docs/deployment.md.
FROM node:20-bookworm-slim AS build
WORKDIR /source
COPY . .
# Packing installs the dependencies and builds the server and the web app.
RUN mkdir /package && npm pack --pack-destination /package

FROM node:20-bookworm-slim
WORKDIR /app
RUN --mount=from=build,source=/package,target=/package \
    npm install /package/*.tgz && npm cache clean --force && install -d -o node -g node /data /backups
USER node
ENV NODE_ENV=production HOST=0.0.0.0 DATA_DIR=/data PATH=/app/node_modules/.bin:$PATH
VOLUME /data
EXPOSE 8080
HEALTHCHECK --start-period=2m \
    CMD ["node", "-e", "fetch('http://127.0.0.1:8080/api/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["scuba-social"]
CMD ["serve"]
