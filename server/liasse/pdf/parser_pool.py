"""Runs parsers of untrusted files in child processes, under time and memory limits."""

import os
import pickle
import socket
import subprocess
import sys
import threading
from collections.abc import Callable, Iterable
from contextlib import suppress
from queue import LifoQueue
from typing import TypeVar, cast

from liasse.pdf import parser_process
from liasse.pdf.errors import ParserFailedError

__all__ = ["DEFAULT_TIMEOUT_SECONDS", "ParserFailedError", "ParserPool"]

DEFAULT_TIMEOUT_SECONDS = 60.0

Result = TypeVar("Result")
ProgressCallback = Callable[[int], None]
InputReader = Callable[[str], Iterable[bytes]]


class _ChildProcess:
    """A new interpreter. Unlike multiprocessing's spawn, it does not import the parent's main."""

    def __init__(self, niceness: int, module_names: Iterable[str]) -> None:
        parent_socket, child_socket = socket.socketpair()
        with parent_socket, child_socket:
            arguments = [str(child_socket.fileno()), str(niceness), *module_names]
            self._process = subprocess.Popen(
                [sys.executable, "-m", parser_process.__name__, *arguments],
                pass_fds=[child_socket.fileno()],
                stdin=subprocess.PIPE,
                # Library warnings quote document content, which must stay out of the logs.
                stdout=subprocess.DEVNULL,
                stderr=subprocess.DEVNULL,
                # The parent's environment holds secrets.
                env={"PYTHONPATH": os.pathsep.join(sys.path)},
                # A Ctrl-C is for the parent, which lets running calls finish.
                process_group=0,
            )
            self._stream = parent_socket.makefile("rwb")
        self._is_reusable = True

    @property
    def is_reusable(self) -> bool:
        return self._is_reusable and self._process.poll() is None

    def call_function(
        self,
        function: Callable[..., Result],
        args: tuple[object, ...],
        timeout_seconds: float,
        on_progress: ProgressCallback | None,
        read_input: InputReader | None,
    ) -> Result:
        self._is_reusable = False
        timed_out = threading.Event()

        def handle_timeout() -> None:
            timed_out.set()
            self._process.kill()

        def build_failure() -> ParserFailedError:
            self._process.kill()
            if timed_out.is_set():
                return ParserFailedError(f"parser exceeded timeout_seconds={timeout_seconds}")
            return ParserFailedError(f"parser exited with returncode={self._process.wait()}")

        timer = threading.Timer(timeout_seconds, handle_timeout)
        timer.daemon = True
        timer.start()
        try:
            self._send_message((function, args, bool(on_progress), bool(read_input)))
            while True:
                try:
                    kind, value, is_reusable = pickle.load(self._stream)
                except (EOFError, ConnectionError, pickle.UnpicklingError):
                    raise build_failure() from None
                if kind == "progress" and on_progress:
                    on_progress(value)
                elif kind == "input" and read_input:
                    for chunk in read_input(value):
                        self._send_message(chunk)
                    self._send_message(None)
                else:
                    break
        finally:
            timer.cancel()
            timer.join()

        if isinstance(value, MemoryError):
            raise ParserFailedError("parser exceeded MEMORY_LIMIT_BYTES")
        self._is_reusable = is_reusable and not timed_out.is_set()
        if kind == "error":
            raise value
        return cast("Result", value)

    def _send_message(self, message: object) -> None:
        # A dead child is reported by the read that follows.
        with suppress(ConnectionError):
            parser_process.write_message(self._stream, message)

    def stop_process(self) -> None:
        self._process.kill()
        self._process.communicate()
        with suppress(ConnectionError):
            self._stream.close()


class ParserPool:
    """Up to `process_count` reusable processes, started on first use. Thread-safe."""

    def __init__(self, process_count: int, *, niceness: int = 0) -> None:
        self._process_count = process_count
        self._niceness = niceness
        self._module_names: tuple[str, ...] = ()
        self._is_closed = False
        self._all_slots_lock = threading.Lock()
        # Last in, first out: a started process is preferred to an empty slot (None).
        self._slots: LifoQueue[_ChildProcess | None] = LifoQueue()
        for _ in range(process_count):
            self._slots.put(None)

    def run_function(
        self,
        function: Callable[..., Result],
        *args: object,
        timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS,
        on_progress: ProgressCallback | None = None,
        read_input: InputReader | None = None,
    ) -> Result:
        """Return `function(*args)`, computed in a child. `function` must be importable.

        `timeout_seconds` starts once a process is free. If `on_progress` is given, `function`
        receives an `on_progress` keyword argument whose calls run it in the calling thread.
        Likewise for `read_input`, whose chunks `function` receives joined, one call at a time.
        """
        child = self._slots.get()
        try:
            if self._is_closed:
                raise RuntimeError("ParserPool is closed")
            child = self._ensure_started(child)
            try:
                return child.call_function(function, args, timeout_seconds, on_progress, read_input)
            finally:
                child = self._ensure_started(child)
        finally:
            self._slots.put(child)

    def warm_up(self, module_names: Iterable[str]) -> None:
        """Start the processes. They and their replacements import `module_names` on their own."""
        self._module_names = tuple(module_names)
        self._update_slots(self._ensure_started)

    def close(self) -> None:
        """Wait for the running calls, then stop every process."""
        self._is_closed = True
        self._update_slots(lambda child: child.stop_process() if child else None)

    def _ensure_started(self, child: _ChildProcess | None) -> _ChildProcess:
        if child and child.is_reusable:
            return child
        replacement = _ChildProcess(self._niceness, self._module_names)
        if child:
            child.stop_process()
        return replacement

    def _update_slots(self, update: Callable[[_ChildProcess | None], _ChildProcess | None]) -> None:
        with self._all_slots_lock:
            children = [self._slots.get() for _ in range(self._process_count)]
            try:
                children = [update(child) for child in children]
            finally:
                for child in children:
                    self._slots.put(child)
