import ctypes
import platform

# From glibc's malloc.h.
_M_MMAP_THRESHOLD = -3
_MAX_RETAINED_BUFFER_BYTES = 2_000_000


def limit_retained_memory() -> None:
    """By default, glibc keeps freed buffers of up to 32 MB, such as files and decoded pages."""
    if platform.libc_ver()[0] == "glibc":
        ctypes.CDLL(None).mallopt(_M_MMAP_THRESHOLD, _MAX_RETAINED_BUFFER_BYTES)
