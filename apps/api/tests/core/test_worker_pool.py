import itertools
import subprocess
import sys

from shelflight.core.worker_pool import create_worker_pool, map_in_pool

ENDLESS_PROGRAM = """
import itertools, time
from shelflight.core.worker_pool import create_worker_pool, map_in_pool
for _ in map_in_pool(create_worker_pool(), time.sleep, itertools.repeat(0.1)):
    print("running", flush=True)
"""


def test_endless_input_is_mapped_on_demand_and_in_order():
    with create_worker_pool() as pool:
        results = map_in_pool(pool, str, itertools.count())

        assert "".join(itertools.islice(results, 10)) == "0123456789"


def test_workers_exit_when_their_parent_is_killed():
    with subprocess.Popen(
        [sys.executable, "-c", ENDLESS_PROGRAM], stdout=subprocess.PIPE
    ) as parent:
        assert parent.stdout.readline() == b"running\n"
        parent.kill()

        # The workers inherit the pipe, so it reaches its end only after all of them exit.
        parent.communicate(timeout=60)

        assert parent.stdout.closed
