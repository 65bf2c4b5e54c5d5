"""The API as a real uvicorn process on loopback."""

import socket
import subprocess
import sys
from contextlib import contextmanager


@contextmanager
def run_api_process(log_path):
    """Yield the base URL of an API process that reads os.environ and logs to `log_path`.

    The socket listens before the process starts, so the first request waits for the start.
    """
    with socket.create_server(("127.0.0.1", 0)) as listener, log_path.open("w") as log_file:
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        arguments = ["--factory", "berm.main:create_app", "--fd", str(listener.fileno())]
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", *arguments],
            pass_fds=[listener.fileno()],
            stdout=log_file,
            stderr=log_file,
        )
    try:
        yield base_url
    finally:
        process.terminate()
        process.wait()
