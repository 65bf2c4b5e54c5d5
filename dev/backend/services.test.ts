import {spawnSync} from 'node:child_process';

import {PROJECT_DIRECTORY, PYTHON} from '../paths';

function checkServicesAtClosedPort() {
  return spawnSync(PYTHON, ['-m', 'dev.backend.services'], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    env: {
      ...process.env,
      DATABASE_URL: 'postgresql://berm:hunter2@127.0.0.1:1/berm_dev',
      REDIS_URL: 'redis://:hunter2@127.0.0.1:1',
    },
  });
}

test('names each unreachable service and its address, without the password', () => {
  const {status, stderr} = checkServicesAtClosedPort();

  expect(status).toBe(1);
  expect(stderr).toContain(
    'PostgreSQL is unreachable at postgresql://berm:***@127.0.0.1:1/berm_dev',
  );
  expect(stderr).toContain('Redis is unreachable at redis://:***@127.0.0.1:1');
});
