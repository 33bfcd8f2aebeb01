import os
import shutil
import subprocess
from pathlib import Path


class PostgresCluster:
    """A PostgreSQL server in `directory` that a test may stop. It opens no TCP port."""

    def __init__(self, directory):
        self.directory = directory
        self.url = f"postgresql://postgres@/postgres?host={directory}"
        # PostgreSQL refuses to run as root.
        self.user = "postgres" if os.geteuid() == 0 else None
        if self.user:
            shutil.chown(directory, self.user)
        self.run_program("initdb", "--username=postgres", "--encoding=UTF8", "--no-sync")

    def start(self):
        options = f"-c listen_addresses='' -c unix_socket_directories='{self.directory}'"
        self.run_program("pg_ctl", "start", "--log=server.log", f"--options={options}")

    def crash(self):
        """Stop without a checkpoint, so that the next start replays the write-ahead log."""
        self.run_program("pg_ctl", "stop", "--mode=immediate")

    def run_program(self, name, *arguments):
        binary_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        command = [Path(binary_directory) / name, "--pgdata=data", *arguments]
        subprocess.run(command, cwd=self.directory, user=self.user, check=True)
