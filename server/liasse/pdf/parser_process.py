"""Entry point of a `ParserPool` child: runs pickled calls read from an inherited socket."""

import gc
import importlib
import os
import pickle
import resource
import socket
import sys
import threading
import traceback
from io import BufferedIOBase, BytesIO
from pathlib import Path
from typing import Literal

from liasse.allocator import limit_retained_memory

MessageKind = Literal["progress", "input", "result", "error"]

# A 250-megapixel image takes 1 GB decoded, and 2 GB while it is rotated.
MEMORY_LIMIT_BYTES = 3 * 1024**3
# Allocators seldom return freed memory to the system, so a process is replaced after this peak.
MAX_REUSABLE_PEAK_BYTES = 400 * 1024**2


def serve_calls(socket_descriptor: int, niceness: int, module_names: list[str]) -> None:
    threading.Thread(target=_exit_with_parent, daemon=True).start()
    _apply_limits(niceness)
    # By default, a thread that returns from pdfium or Pillow waits 5 ms for the GIL, at each call.
    sys.setswitchinterval(0.0002)
    stream = socket.socket(fileno=socket_descriptor).makefile("rwb")
    try:
        for module_name in module_names:
            importlib.import_module(module_name)
        # Exempts the modules' objects, so that each call's collection takes about a millisecond.
        gc.freeze()
        while True:
            _serve_call(stream)
    except Exception as error:
        # A failed import or an unpicklable value would otherwise look like a crash.
        write_message(stream, ("error", _prepare_error(error), False))
        os._exit(1)


def write_message(stream: BufferedIOBase, message: object) -> None:
    # Pickling straight to the stream transfers large `bytes` values without copying them.
    pickle.dump(message, stream, protocol=pickle.HIGHEST_PROTOCOL)
    stream.flush()


def _serve_call(stream: BufferedIOBase) -> None:
    def send_message(kind: MessageKind, value: object) -> None:
        write_message(stream, (kind, value, _get_peak_bytes() <= MAX_REUSABLE_PEAK_BYTES))

    stream_lock = threading.Lock()

    def send_progress(value: int) -> None:
        with stream_lock:
            send_message("progress", value)

    def read_input(key: str) -> bytes:
        content = BytesIO()
        with stream_lock:
            send_message("input", key)
            content.writelines(iter(lambda: pickle.load(stream), None))
        return content.getvalue()

    function, args, reports_progress, reads_input = pickle.load(stream)
    callbacks: dict[str, object] = {}
    if reports_progress:
        callbacks["on_progress"] = send_progress
    if reads_input:
        callbacks["read_input"] = read_input
    kind: MessageKind = "result"
    try:
        result = function(*args, **callbacks)
    except Exception as error:
        kind, result = "error", _prepare_error(error)
    # pypdf's objects form cycles, which would keep the inputs in memory beside the result.
    gc.collect()
    send_message(kind, result)


def _prepare_error(error: Exception) -> Exception:
    """Return `error` with its stack as a note, in a form that survives pickling."""
    stack = "".join(traceback.format_tb((error.__cause__ or error).__traceback__))
    try:
        pickle.loads(pickle.dumps(error))
    except Exception:
        error = RuntimeError(f"function raised an unpicklable {type(error).__name__}")
    error.add_note(f"Stack in the parser process:\n{stack}")
    return error


def _apply_limits(niceness: int) -> None:
    os.nice(niceness)
    limit_retained_memory()
    # A core dump would write plaintext to disk.
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    # macOS, used only for development, refuses this limit.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_DATA, (MEMORY_LIMIT_BYTES, MEMORY_LIMIT_BYTES))


def _get_peak_bytes() -> int:
    if sys.platform == "darwin":
        return resource.getrusage(resource.RUSAGE_SELF).ru_maxrss
    # On Linux, ru_maxrss starts at the parent's peak, whereas exec resets VmHWM.
    status = Path("/proc/self/status").read_bytes()
    return int(status.partition(b"VmHWM:")[2].split()[0]) * 1024


def _exit_with_parent() -> None:
    # The parent never writes to this pipe: the read returns when the parent is gone.
    os.read(sys.stdin.fileno(), 1)
    os._exit(0)


if __name__ == "__main__":
    serve_calls(int(sys.argv[1]), int(sys.argv[2]), sys.argv[3:])
