import { createProgram } from './program.ts';

try {
  await createProgram().parseAsync();
} catch (error) {
  const message = error instanceof Error ? error.message : String(error);
  console.error(process.env.SCUBA_DEBUG ? error : `error: ${message}`);
  process.exit(1);
}
