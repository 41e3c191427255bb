import os
import resource
import subprocess
import sys
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, suppress

import psutil
import pytest

from liasse.pdf.errors import FileRejectedError, ParserFailedError, RejectionReason
from liasse.pdf.media_types import detect_media_type
from liasse.pdf.parser_pool import ParserPool
from liasse.pdf.parser_process import MAX_REUSABLE_PEAK_BYTES, MEMORY_LIMIT_BYTES
from tests.pdf.fixtures import parser_functions

ABANDONING_PARENT = """
import os
from liasse.pdf.parser_pool import ParserPool
from tests.pdf.fixtures.parser_functions import report_then_hang
pool = ParserPool(1)
print(pool.run_function(os.getpid), flush=True)
pool.run_function(report_then_hang, on_progress=os._exit)
"""


@pytest.fixture
def pool():
    with closing(ParserPool(1)) as parser_pool:
        yield parser_pool


def wait_until_exited(process_id):
    with suppress(psutil.NoSuchProcess):
        for _ in range(200):
            if psutil.Process(process_id).status() == psutil.STATUS_ZOMBIE:
                return True
            time.sleep(0.05)
        return False
    return True


def test_one_child_serves_successive_calls(pool):
    assert pool.run_function(os.getpid) == pool.run_function(os.getpid) != os.getpid()


def test_large_bytes_cross_in_both_directions(pool):
    assert pool.run_function(bytes.upper, b"a" * 20_000_000) == b"A" * 20_000_000


def test_a_child_reads_each_input_on_demand(pool):
    chunks_by_key = {"first": [b"a", b"", b"b"], "second": [b"c"]}

    contents = pool.run_function(
        parser_functions.read_inputs, "second", "first", read_input=chunks_by_key.get
    )

    assert contents == [b"c", b"ab"]


def test_an_error_while_reading_an_input_propagates(pool):
    def read_input(_key):
        yield b"a"
        raise ConnectionResetError

    with pytest.raises(ConnectionResetError):
        pool.run_function(parser_functions.read_inputs, "first", read_input=read_input)


def test_concurrent_callers_get_their_own_results():
    with closing(ParserPool(2)) as pool, ThreadPoolExecutor(6) as executor:
        results = list(executor.map(lambda number: pool.run_function(abs, -number), range(60)))

    assert results == list(range(60))


def test_rejection_propagates_with_its_reason(pool):
    with pytest.raises(FileRejectedError) as raised:
        pool.run_function(detect_media_type, b"")

    assert raised.value.reason is RejectionReason.FILE_EMPTY


def test_other_exceptions_propagate(pool):
    with pytest.raises(ZeroDivisionError):
        pool.run_function(divmod, 1, 0)


def test_failed_warm_up_import_is_reported(pool):
    pool.warm_up(["liasse.pdf.absent"])

    with pytest.raises(ModuleNotFoundError):
        pool.run_function(abs, -1)


def test_progress_reaches_the_caller(pool):
    steps = []

    pool.run_function(parser_functions.report_progress, 3, on_progress=steps.append)

    assert steps == [0, 1, 2]


def test_failing_progress_callback_leaves_no_stale_result(pool):
    with pytest.raises(ZeroDivisionError):
        pool.run_function(parser_functions.report_progress, 3, on_progress=lambda step: 1 / step)

    assert pool.run_function(abs, -1) == 1


def test_hang_fails_only_its_own_call(pool):
    with pytest.raises(ParserFailedError, match="timeout_seconds"):
        pool.run_function(time.sleep, 60, timeout_seconds=0.3)

    assert pool.run_function(abs, -1) == 1


def test_crash_fails_only_its_own_call(pool):
    with pytest.raises(ParserFailedError, match="returncode"):
        pool.run_function(os.abort)

    assert pool.run_function(abs, -1) == 1


def test_child_that_died_while_idle_is_replaced(pool):
    child = psutil.Process(pool.run_function(os.getpid))
    child.kill()
    child.wait()

    assert pool.run_function(abs, -1) == 1


def test_allocation_over_the_memory_limit_fails_the_call(pool):
    with pytest.raises(ParserFailedError, match="MEMORY_LIMIT_BYTES"):
        pool.run_function(bytes, MEMORY_LIMIT_BYTES)


def test_child_is_replaced_after_a_large_job(pool):
    first_process_id = pool.run_function(os.getpid)

    pool.run_function(parser_functions.fill_memory, MAX_REUSABLE_PEAK_BYTES)

    assert pool.run_function(os.getpid) != first_process_id


def test_earlier_peak_of_the_parent_does_not_raise_the_replacement_threshold(pool):
    parser_functions.fill_memory(2 * MAX_REUSABLE_PEAK_BYTES)
    first_process_id = pool.run_function(os.getpid)

    pool.run_function(parser_functions.fill_memory, MAX_REUSABLE_PEAK_BYTES)

    assert pool.run_function(os.getpid) != first_process_id


def test_earlier_peak_of_the_parent_does_not_replace_a_small_child(pool):
    parser_functions.fill_memory(MAX_REUSABLE_PEAK_BYTES)

    assert pool.run_function(os.getpid) == pool.run_function(os.getpid)


def test_child_writes_no_core_dump(pool):
    assert pool.run_function(resource.getrlimit, resource.RLIMIT_CORE) == (0, 0)


def test_child_does_not_inherit_secrets(pool, monkeypatch):
    monkeypatch.setenv("MASTER_KEY", "secret")

    assert pool.run_function(os.getenv, "MASTER_KEY") is None


def test_child_output_stays_out_of_the_logs(pool, capfd):
    pool.run_function(parser_functions.print_warnings, "document text")

    assert tuple(capfd.readouterr()) == ("", "")


def test_warm_up_imports_modules_before_the_first_call(pool):
    pool.warm_up(["liasse.pdf.limits"])

    assert pool.run_function(parser_functions.is_imported, "liasse.pdf.limits")


def test_close_stops_the_children(pool):
    process_id = pool.run_function(os.getpid)

    pool.close()

    assert not psutil.pid_exists(process_id)


def test_busy_child_exits_when_its_parent_dies(pytestconfig):
    command = [sys.executable, "-c", ABANDONING_PARENT]

    process_id = int(subprocess.check_output(command, cwd=pytestconfig.rootpath))

    assert wait_until_exited(process_id)
