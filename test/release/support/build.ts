import { execFileSync } from 'node:child_process';

/** Builds what would be shipped, once for all the release tests. */
export function setup() {
  for (const script of ['build', 'build:phones']) {
    execFileSync('npm', ['run', '--silent', script], { stdio: ['ignore', 'ignore', 'inherit'] });
  }
}
