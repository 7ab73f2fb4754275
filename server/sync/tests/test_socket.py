import socket
from contextlib import asynccontextmanager
from datetime import timedelta

import pytest
import time_machine
from asgiref.sync import sync_to_async
from asgiref.testing import ApplicationCommunicator
from django.db import transaction
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from accounts.services import increment_revision, lock_account
from accounts.tests.factories import UserFactory, build_client
from config.asgi import application
from config.base_settings import build_channel_layers
from sync.consumers import UNAUTHORIZED_CLOSE_CODE, RevisionConsumer
from sync.tests.builders import build_upsert, create_child, post_sync, push_ops
from sync.tickets import issue_ticket

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 20


@pytest.fixture
def ticket(api_client):
    return api_client.post("/sync/ticket").json()["ticket"]


@asynccontextmanager
async def open_socket(first_message=None):
    device = ApplicationCommunicator(application, {"type": "websocket", "path": "/sync/socket"})
    await device.send_input({"type": "websocket.connect"})
    assert (await device.receive_output(TIMEOUT_SECONDS))["type"] == "websocket.accept"
    if first_message is not None:
        await device.send_input({"type": "websocket.receive", "text": first_message})
    yield device
    await device.send_input({"type": "websocket.disconnect", "code": 1000})
    await device.wait(TIMEOUT_SECONDS)


@asynccontextmanager
async def subscribe_device(ticket):
    async with open_socket(ticket) as device:
        await receive_revision(device)
        yield device


async def receive_revision(device):
    return int((await device.receive_output(TIMEOUT_SECONDS))["text"])


async def receive_close_code(device):
    message = await device.receive_output(TIMEOUT_SECONDS)
    assert message["type"] == "websocket.close"
    return message.get("code")


@pytest.mark.asyncio
async def test_ticket_is_answered_with_the_current_revision(ticket, child_id):
    async with open_socket(ticket) as device:
        assert await receive_revision(device) == 1


@pytest.mark.asyncio
async def test_request_publishes_only_its_last_revision(api_client, ticket, child_id):
    ops = [build_upsert(entity, child_id) for entity in ["reward", "routine", "starTask"]]
    async with subscribe_device(ticket) as device:
        await sync_to_async(post_sync)(api_client, *ops)

        assert await receive_revision(device) == 4
        assert await device.receive_nothing()


@pytest.mark.asyncio
async def test_rolled_back_revision_is_not_published(user, ticket):
    @transaction.atomic
    def increment_and_roll_back():
        increment_revision(lock_account(user))
        transaction.set_rollback(True)

    async with subscribe_device(ticket) as device:
        await sync_to_async(increment_and_roll_back)()

        assert await device.receive_nothing()


@pytest.mark.asyncio
async def test_revision_of_another_account_is_not_sent(ticket):
    async with subscribe_device(ticket) as device:
        await sync_to_async(lambda: create_child(build_client(UserFactory())))()

        assert await device.receive_nothing()


@pytest.mark.asyncio
@pytest.mark.parametrize("first_message", ["", "not:a:ticket", "🌙"])
async def test_invalid_ticket_is_refused(first_message):
    async with open_socket(first_message) as device:
        assert await receive_close_code(device) == UNAUTHORIZED_CLOSE_CODE


@pytest.mark.asyncio
async def test_access_token_is_not_a_ticket(user):
    async with open_socket(str(AccessToken.for_user(user))) as device:
        assert await receive_close_code(device) == UNAUTHORIZED_CLOSE_CODE


@pytest.mark.asyncio
async def test_expired_ticket_is_refused(user):
    with time_machine.travel(timezone.now() - timedelta(minutes=2)):
        expired_ticket = issue_ticket(user)

    async with open_socket(expired_ticket) as device:
        assert await receive_close_code(device) == UNAUTHORIZED_CLOSE_CODE


@pytest.mark.asyncio
async def test_ticket_of_a_deleted_account_is_refused(user, ticket):
    await user.adelete()

    async with open_socket(ticket) as device:
        assert await receive_close_code(device) == UNAUTHORIZED_CLOSE_CODE


@pytest.mark.asyncio
async def test_account_deletion_closes_the_socket(user, ticket):
    async with subscribe_device(ticket) as device:
        await user.adelete()

        assert await receive_close_code(device) == UNAUTHORIZED_CLOSE_CODE


@pytest.mark.asyncio
async def test_socket_without_a_ticket_times_out(monkeypatch):
    monkeypatch.setattr(RevisionConsumer, "ticket_timeout_seconds", 0)

    async with open_socket() as device:
        assert await receive_close_code(device) is None


@pytest.mark.asyncio
async def test_socket_closes_after_its_lifetime(monkeypatch, ticket):
    monkeypatch.setattr(RevisionConsumer, "lifetime_seconds", 0)

    async with subscribe_device(ticket) as device:
        assert await receive_close_code(device) is None


@pytest.mark.parametrize("is_listening", [False, True], ids=["refusing", "unresponsive"])
def test_sync_succeeds_when_redis_fails(api_client, settings, is_listening):
    with socket.socket() as failing_redis:
        failing_redis.bind(("127.0.0.1", 0))
        if is_listening:
            failing_redis.listen()
        port = failing_redis.getsockname()[1]
        settings.CHANNEL_LAYERS = build_channel_layers(f"redis://127.0.0.1:{port}")

        assert push_ops(api_client, build_upsert("child"))["status"] == "applied"
