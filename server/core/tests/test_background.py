import threading
from queue import Queue

from core.background import run_in_background, run_job


def test_job_runs_in_another_thread():
    threads = Queue()

    run_in_background(lambda: threads.put(threading.current_thread()))

    assert threads.get(timeout=30) is not threading.current_thread()


def test_failure_is_logged(caplog):
    def send_email():
        raise ConnectionRefusedError

    thread = threading.Thread(target=run_job, args=[send_email])
    thread.start()
    thread.join()

    assert "ConnectionRefusedError" in caplog.text
