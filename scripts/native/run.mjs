import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '../..');

/** Runs a program in the project's root and returns its output, or throws with all it printed. */
export function run(program, args, env = {}) {
  const { error, status, signal, stdout, stderr } = spawnSync(program, args, {
    cwd: ROOT,
    env: { ...process.env, ...env },
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (error) throw error;
  if (status !== 0) {
    const command = [program, ...args].join(' ');
    throw new Error(`${command} ended with ${signal ?? status}\n${stdout}${stderr}`);
  }
  return stdout;
}

export function reactNative(args, env) {
  return run(process.execPath, [join(ROOT, 'node_modules/react-native/cli.js'), ...args], env);
}
