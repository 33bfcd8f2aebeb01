import os
import socket
import subprocess
import sys
import time

import httpx2

CLI_COMMAND = [sys.executable, "-m", "shelflight"]
TIMEOUT_SECONDS = 60


def wait_until(is_done):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not is_done():
        assert time.monotonic() < deadline, f"Condition not met within {TIMEOUT_SECONDS} s"
        time.sleep(0.05)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class ServerProcess:
    """The production entry point, in a child process."""

    def __init__(self, database_url, directory):
        self.port = find_free_port()
        self.log_path = directory / "server.log"
        self.media_directory = directory / "media"
        self.environment = os.environ | {
            "DATABASE_URL": database_url,
            "PORT": str(self.port),
            "MEDIA_DIRECTORY": str(self.media_directory),
            "WEB_CONCURRENCY": "1",
        }
        base_url = f"http://127.0.0.1:{self.port}"
        self.client = httpx2.Client(base_url=base_url, timeout=TIMEOUT_SECONDS)

    def start(self):
        with self.log_path.open("a") as log_file:
            self.process = subprocess.Popen(
                [*CLI_COMMAND, "serve"], env=self.environment, stdout=log_file, stderr=log_file
            )
        wait_until(self.is_ready)

    def is_ready(self):
        assert self.process.poll() is None, self.log_path.read_text()
        try:
            return self.client.get("/health").is_success
        except httpx2.TransportError:
            return False

    def kill(self):
        self.process.kill()
        self.process.wait()
