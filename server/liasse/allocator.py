"""Tunes glibc's malloc. A retained buffer costs memory; a returned one, page faults on reuse."""

import ctypes
import platform

# From glibc's malloc.h.
_M_TRIM_THRESHOLD = -1
_M_MMAP_THRESHOLD = -3
_M_ARENA_MAX = -8
_SMALL_BUFFER_BYTES = 2_000_000
# An A4 page at 200 dpi, with 4 bytes a pixel.
_PAGE_BUFFER_BYTES = 16_000_000

_glibc = ctypes.CDLL(None) if platform.libc_ver()[0] == "glibc" else None


def limit_retained_memory() -> None:
    """By default, glibc keeps freed buffers of up to 32 MB, such as files and decoded pages."""
    if _glibc:
        _glibc.mallopt(_M_MMAP_THRESHOLD, _SMALL_BUFFER_BYTES)
        _glibc.mallopt(_M_TRIM_THRESHOLD, _SMALL_BUFFER_BYTES)
    release_free_memory()


def release_free_memory() -> None:
    if _glibc:
        _glibc.malloc_trim(0)


def retain_page_buffers() -> None:
    """Reuse the buffers of decoded pages, until `limit_retained_memory` is called."""
    if _glibc:
        # With an arena per thread, each would retain its own buffers, out of malloc_trim's reach.
        _glibc.mallopt(_M_ARENA_MAX, 1)
        _glibc.mallopt(_M_MMAP_THRESHOLD, _PAGE_BUFFER_BYTES)
        _glibc.mallopt(_M_TRIM_THRESHOLD, 4 * _PAGE_BUFFER_BYTES)
