"""A parallel map whose memory use does not depend on the length of its input."""

import multiprocessing
import os
import signal
from collections import deque
from collections.abc import Callable, Iterable, Iterator
from concurrent.futures import Executor, Future, ProcessPoolExecutor
from threading import Thread
from typing import Any, TypeVar

MAX_WORKER_COUNT = 4
MAX_PENDING_TASK_COUNT = 3 * MAX_WORKER_COUNT

InputT = TypeVar("InputT")
OutputT = TypeVar("OutputT")
# The built-in map, or map_in_pool bound to a pool.
BatchMapper = Callable[[Callable[[Any], Any], Iterable[Any]], Iterable[Any]]


def create_worker_pool() -> Executor:
    """Create a pool whose processes start on first use."""
    worker_count = min(MAX_WORKER_COUNT, os.cpu_count() or 1)
    # A forked worker would inherit the database socket and keep the transaction open.
    spawn_context = multiprocessing.get_context("spawn")
    return ProcessPoolExecutor(worker_count, spawn_context, _initialize_worker)


def map_in_pool(
    pool: Executor, function: Callable[[InputT], OutputT], inputs: Iterable[InputT]
) -> Iterator[OutputT]:
    """Yield `function(input)` in order. Unlike Executor.map, it reads `inputs` on demand."""
    pending: deque[Future[OutputT]] = deque()
    for task_input in inputs:
        pending.append(pool.submit(function, task_input))
        if len(pending) >= MAX_PENDING_TASK_COUNT:
            yield pending.popleft().result()
    while pending:
        yield pending.popleft().result()


def _initialize_worker() -> None:
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    Thread(target=_exit_with_parent, daemon=True).start()


def _exit_with_parent() -> None:
    """End this worker when the parent is killed; the executor would leave it waiting forever."""
    if parent := multiprocessing.parent_process():
        parent.join()
        os._exit(1)
