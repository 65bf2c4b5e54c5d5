"""API, worker and command processes that a test starts and stops."""

import asyncio
import os
import re
import sys
import uuid
from contextlib import AsyncExitStack, asynccontextmanager, suppress
from pathlib import Path

from httpx2 import AsyncClient

# Ends a test that would otherwise hang. No passing test waits this long.
TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05
SCRIPT_DIRECTORY = Path(sys.executable).parent


async def wait_until(get_value):
    """Poll the asynchronous function `get_value` until its result is true, and return it."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if value := await get_value():
                return value
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


class ServerProcess:
    def __init__(self, process, log_path):
        self._process = process
        self.log_path = log_path

    async def wait_for_log(self, pattern):
        async def search_log():
            has_exited = self._process.returncode is not None
            match = re.search(pattern, self.log_path.read_text())
            assert match or not has_exited, f"The process exited before it logged {pattern!r}"
            return match

        return await wait_until(search_log)

    async def wait_for_exit(self):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            return await self._process.wait()

    async def terminate(self):
        self._process.terminate()
        await self.wait_for_exit()

    async def kill(self):
        with suppress(ProcessLookupError):
            self._process.kill()
        await self.wait_for_exit()


class ApiProcess:
    def __init__(self, process, port):
        self.process = process
        self.port = port
        self.url = f"http://127.0.0.1:{port}"
        self.client = AsyncClient(base_url=self.url, timeout=TIMEOUT_SECONDS, trust_env=False)


class Deployment:
    """Starts processes with one set of settings, and ends them when `exit_stack` closes."""

    def __init__(self, variables, log_directory, exit_stack):
        self.variables = variables
        self.processes = []
        self._log_directory = log_directory
        self._exit_stack = exit_stack

    async def start_process(self, script, *arguments):
        log_path = self._log_directory / f"{script}-{uuid.uuid4().hex}.log"
        with log_path.open("w") as log_file:
            subprocess = await asyncio.create_subprocess_exec(
                SCRIPT_DIRECTORY / script,
                *arguments,
                env=os.environ | self.variables,
                stdout=log_file,
                stderr=log_file,
            )
        process = ServerProcess(subprocess, log_path)
        self.processes.append(process)
        self._exit_stack.push_async_callback(process.kill)
        return process

    async def start_api(self):
        process = await self.start_process(
            "uvicorn", "--factory", "berm.main:create_app", "--port=0"
        )
        match = await process.wait_for_log(r"running on http://127\.0\.0\.1:(\d+) ")
        api = ApiProcess(process, int(match[1]))
        await self._exit_stack.enter_async_context(api.client)
        return api

    async def start_worker(self):
        process = await self.start_process("arq", "berm.worker.WorkerSettings")
        await process.wait_for_log("Starting worker")
        return process


@asynccontextmanager
async def open_deployment(variables, log_directory):
    async with AsyncExitStack() as exit_stack:
        deployment = Deployment(variables, log_directory, exit_stack)
        yield deployment
    # pytest shows this output when the test has failed.
    for process in deployment.processes:
        print(f"--- {process.log_path.name}\n{process.log_path.read_text()}")
