"""Sends the certificate through real processes: gunicorn, Redis, Celery and an SMTP server."""

import os
import socket
import subprocess
import sys
import time
from email import message_from_bytes, policy
from urllib.parse import urlsplit
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
import redis
import requests
from aiosmtpd.controller import Controller
from django.conf import settings
from django.db import connection, transaction
from django.utils import timezone

from accounts.tokens import issue_tokens
from course.models import CertificateDelivery
from course.tests.builders import extract_text
from dev.account_templates import ACCOUNT_TEMPLATES

REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379")
TIMEOUT_SECONDS = 120
NAME = "Şükrü Łukasz Мария <b>&"

pytestmark = pytest.mark.django_db(transaction=True)


class SmtpServer:
    """Holds a loopback port, which refuses connections until `start` is called."""

    def __init__(self):
        self.closed_socket = socket.socket()
        self.closed_socket.bind(("127.0.0.1", 0))
        self.port = self.closed_socket.getsockname()[1]
        self.controller = Controller(self, hostname="127.0.0.1", port=self.port)
        self.messages = []

    def start(self):
        self.closed_socket.close()
        self.controller.start()

    def stop(self):
        self.closed_socket.close()
        self.controller.stop(no_assert=True)

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def wait_for_delivery(**conditions):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not CertificateDelivery.objects.filter(**conditions).exists():
        assert time.monotonic() < deadline, f"No delivery matched {conditions}."
        time.sleep(0.1)


@pytest.fixture
def smtp_server():
    server = SmtpServer()
    yield server
    server.stop()


@pytest.fixture
def broker_key_prefix():
    prefix = f"moonstep-test-{uuid4()}:"
    with redis.Redis.from_url(REDIS_URL) as client:
        client.ping()
        yield prefix
        for key in client.scan_iter(f"{prefix}*"):
            client.delete(key)


@pytest.fixture
def start_process(smtp_server, broker_key_prefix, tmp_path):
    database_url = urlsplit(settings.DATABASE_URL)
    database_name = connection.settings_dict["NAME"]
    environment = os.environ | {
        "DJANGO_SETTINGS_MODULE": "course.tests.integration_settings",
        "DATABASE_URL": f"postgres://{database_url.netloc}/{database_name}?{database_url.query}",
        "MEDIA_ROOT": str(tmp_path),
        "EMAIL_PORT": str(smtp_server.port),
        "BROKER_KEY_PREFIX": broker_key_prefix,
    }
    processes = []

    def start_module(*arguments, broker_url=REDIS_URL, **options):
        command = [sys.executable, "-m", *arguments]
        process_environment = environment | {"BROKER_URL": broker_url}
        processes.append(
            subprocess.Popen(command, cwd=settings.BASE_DIR, env=process_environment, **options)
        )

    yield start_module
    for process in processes:
        process.terminate()
    for process in processes:
        process.wait(TIMEOUT_SECONDS)


@pytest.fixture
def celery_processes(start_process, tmp_path):
    worker_options = ["--pool=solo", "--without-gossip", "--without-mingle", "--without-heartbeat"]
    start_process("celery", "--app=config", "worker", *worker_options)
    start_process("celery", "--app=config", "beat", f"--schedule={tmp_path / 'schedule'}")


@pytest.fixture
def request_certificate(start_process, user):
    """Return a function that sends the request to a web process with the given broker."""
    with transaction.atomic():
        for apply_step in ACCOUNT_TEMPLATES["completed-course"]:
            apply_step(user, ZoneInfo("UTC"))

    def send_request(broker_url):
        with socket.create_server(("127.0.0.1", 0)) as listener:
            port, descriptor = listener.getsockname()[1], listener.fileno()
            arguments = ["gunicorn", "config.wsgi", f"--bind=fd://{descriptor}"]
            start_process(*arguments, broker_url=broker_url, pass_fds=[descriptor])
        response = requests.post(
            f"http://127.0.0.1:{port}/course/certificate",
            json={"name": NAME, "email": "ada@example.com"},
            headers={"Authorization": f"Bearer {issue_tokens(user)['access']}"},
            timeout=TIMEOUT_SECONDS,
        )
        assert response.status_code == 200, response.text

    return send_request


def test_one_mail_arrives_after_the_smtp_server_was_down(
    celery_processes, request_certificate, smtp_server
):
    request_certificate(REDIS_URL)
    wait_for_delivery(failure_count__gte=1)

    smtp_server.start()
    # Skips the retry delay.
    CertificateDelivery.objects.filter(status="delayed").update(next_attempt_at=timezone.now())
    wait_for_delivery(status="sent")

    [message] = smtp_server.messages
    [attachment] = message.iter_attachments()
    assert NAME in extract_text(attachment.get_content())


def test_one_mail_arrives_after_redis_was_down_for_the_request(
    celery_processes, request_certificate, smtp_server
):
    smtp_server.start()

    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        request_certificate(f"redis://127.0.0.1:{closed_socket.getsockname()[1]}")
    wait_for_delivery(status="sent")

    assert len(smtp_server.messages) == 1
