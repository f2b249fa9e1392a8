import { BUILD_TARGETS, buildIfStale } from './support/builds.ts';

const named = process.argv.slice(2);
for (const target of BUILD_TARGETS) {
  if (named.length === 0 || named.includes(target)) await buildIfStale(target);
}
