"""Builds a course's history through the API, at times in Europe/Berlin."""

import json
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta
from io import BytesIO
from threading import Barrier
from uuid import uuid4
from zoneinfo import ZoneInfo

from django.db import connection
from pypdf import PdfReader

from content.tests.factories import create_published_quiz
from sync.tests.builders import build_upsert, create_child, post_sync

BERLIN = ZoneInfo("Europe/Berlin")
PURCHASED_AT = datetime(2026, 3, 1, 12, tzinfo=BERLIN)
DEADLINE = datetime(2026, 5, 30, 13, tzinfo=BERLIN)
# The time at which the `api_client` fixture starts a test: day 60 of the course.
NOW = datetime(2026, 4, 30, 12, tzinfo=BERLIN)
RECIPIENT = {"name": "Ada Lovelace", "email": "ada@example.com"}


def build_receipt(product_id, purchased_at=PURCHASED_AT, time_zone="Europe/Berlin", **fields):
    transaction = {"transactionId": str(uuid4()), "purchasedAt": purchased_at.isoformat()} | fields
    return {
        "store": "dev",
        "productId": product_id,
        "receipt": json.dumps(transaction),
        "timeZone": time_zone,
    }


def buy_product(client, product_id, *arguments, **fields):
    response = client.post("/purchases", build_receipt(product_id, *arguments, **fields))
    assert response.status_code == 200, response.content
    return response.json()


def get_evening(day_number):
    return PURCHASED_AT.replace(hour=19) + timedelta(days=day_number)


def build_run(child_id, started_at, **overrides):
    ended_at = started_at + timedelta(minutes=20)
    times = {"startedAt": started_at.isoformat(), "endedAt": ended_at.isoformat()}
    return build_upsert("routineRun", child_id, **times, **overrides)


def sync_runs(client, *start_times):
    child_id = create_child(client)
    return post_sync(client, *(build_run(child_id, started_at) for started_at in start_times))


def build_attempt(quiz, answers=(0, 0, 0, 0, 0), at=PURCHASED_AT, version=1):
    return {
        "id": str(uuid4()),
        "quizId": quiz.id,
        "quizVersion": version,
        "answers": list(answers),
        "at": at.isoformat(),
    }


def pass_quizzes(client, quiz_count, at=PURCHASED_AT):
    for _ in range(quiz_count):
        response = client.post("/quiz-attempts", build_attempt(create_published_quiz(), at=at))
        assert response.status_code == 200, response.content


def make_progress(client, quiz_count, routine_count):
    pass_quizzes(client, quiz_count)
    sync_runs(client, *(get_evening(day_number) for day_number in range(routine_count)))


def get_course(client):
    return client.get("/course").json()


def extract_text(pdf):
    return PdfReader(BytesIO(pdf)).pages[0].extract_text()


def run_concurrently(functions):
    """Call each function in its own thread and database connection, and return the results."""
    barrier = Barrier(len(functions))

    def call_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_function, functions))
