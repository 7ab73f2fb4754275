"""Runs short jobs outside the request, in this process, so that they need no broker."""

import logging
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor

from django.db import connections

logger = logging.getLogger(__name__)

executor = ThreadPoolExecutor(max_workers=4, thread_name_prefix="background")


def run_job(job: Callable[[], None]) -> None:
    try:
        job()
    except Exception:
        logger.exception("A background job failed.")
    finally:
        connections.close_all()


def run_in_background(job: Callable[[], None]) -> None:
    """Queue `job`. A failure is logged and not retried."""
    executor.submit(run_job, job)
