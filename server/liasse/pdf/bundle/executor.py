"""Threads whose tasks together stay within a memory budget."""

from collections.abc import Callable
from concurrent.futures import FIRST_COMPLETED, Future, ThreadPoolExecutor, wait
from typing import Any, TypeVar

Result = TypeVar("Result")

_THREAD_COUNT = 4


class BudgetedExecutor(ThreadPoolExecutor):
    """Takes tasks from one thread. A task that exceeds `budget_bytes` runs alone."""

    def __init__(self, budget_bytes: int) -> None:
        super().__init__(_THREAD_COUNT)
        self._budget_bytes = budget_bytes
        self._bytes_by_task: dict[Future[Any], int] = {}

    def wait_for_memory(self, size_bytes: int) -> None:
        tasks = self._bytes_by_task
        while tasks and sum(tasks.values()) + size_bytes > self._budget_bytes:
            for task in wait(tasks, return_when=FIRST_COMPLETED).done:
                del tasks[task]

    def submit_task(self, size_bytes: int, function: Callable[[], Result]) -> Future[Result]:
        """`size_bytes` estimates the peak memory of `function`."""
        self.wait_for_memory(size_bytes)
        task = self.submit(function)
        self._bytes_by_task[task] = size_bytes
        return task
