import { execFileSync } from 'node:child_process';

const OFFLINE_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function runExpo(cliArguments, projectDirectory) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: 'inherit',
  });
}
