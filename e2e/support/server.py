"""Runs the real API and worker on a temporary database, for one Playwright worker."""

import json
import os
import subprocess
import sys
import uuid
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from redis import Redis

from tests.support.databases import create_migrated_database
from tests.support.environment import REDIS_URL, build_environment
from tests.support.smtp import SmtpListener

from .sockets import get_socket_url, open_listening_socket

WORKER_ARGUMENTS = (
    *("arq", "berm.worker.WorkerSettings"),
    *("--custom-log-dict", "dev.backend.worker_logs.LOG_CONFIG"),
)
API_ARGUMENTS = ("uvicorn", "--factory", "berm.main:create_app", "--log-level", "warning")


def delete_redis_keys(pattern):
    with Redis.from_url(REDIS_URL) as redis:
        for key in redis.scan_iter(pattern, count=10_000):
            redis.delete(key)


@contextmanager
def run_module(*arguments, pass_fds=()):
    # Standard output is reserved for the line that tells Playwright the addresses.
    command = [sys.executable, "-m", *arguments]
    with subprocess.Popen(command, stdout=sys.stderr, pass_fds=pass_fds) as process:
        try:
            yield
        finally:
            process.kill()


@contextmanager
def run_server(preview_url):
    """Start the server with its settings in os.environ, and yield its SMTP listener."""
    with ExitStack() as stack:
        database_url = stack.enter_context(create_migrated_database())
        directory = Path(stack.enter_context(TemporaryDirectory(prefix="berm-e2e-")))
        api_socket = stack.enter_context(open_listening_socket())
        key_prefix = f"berm-e2e-{uuid.uuid4().hex}"
        stack.callback(delete_redis_keys, f"*{key_prefix}*")
        smtp_listener = SmtpListener()
        smtp_listener.start()
        stack.callback(smtp_listener.stop)

        os.environ |= build_environment(database_url, key_prefix, smtp_listener.url, directory)
        os.environ["PUBLIC_URL"] = get_socket_url(api_socket)
        os.environ["CORS_ORIGINS"] = json.dumps([preview_url])

        descriptor = api_socket.fileno()
        stack.enter_context(
            run_module(*API_ARGUMENTS, "--fd", str(descriptor), pass_fds=[descriptor])
        )
        stack.enter_context(run_module(*WORKER_ARGUMENTS))
        yield smtp_listener
