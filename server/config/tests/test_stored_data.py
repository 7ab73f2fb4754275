"""Data that version 1 stored must open whole after all later migrations.

The fixtures are never regenerated. A release that changes the schema adds its own pair.
"""

import json
from pathlib import Path

import pytest
import time_machine
from django.core.management import call_command
from django.db import connection, transaction

from accounts.models import User
from accounts.tests.factories import PASSWORD, build_client
from content.models import Article
from sync.tests.builders import post_sync

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"
EXPECTED = json.loads((FIXTURE_DIRECTORY / "version-1.expected.json").read_text(encoding="utf-8"))
VERSION_1_APPS = [
    "accounts",
    "billing",
    "children",
    "content",
    "core",
    "course",
    "routines",
    "sleep",
    "stars",
    "sync",
]


@pytest.fixture
def migrated_user(transactional_db):
    for app_label in VERSION_1_APPS:
        call_command("migrate", app_label, "0001", verbosity=0)
    with transaction.atomic(), connection.cursor() as cursor:
        cursor.execute((FIXTURE_DIRECTORY / "version-1.sql").read_text(encoding="utf-8"))
    call_command("migrate", verbosity=0)
    # The stored entitlement was current on this day.
    with time_machine.travel("2027-01-12T00:00:00Z"):
        yield User.objects.get()


def test_every_record_and_tombstone_syncs(migrated_user):
    changes = post_sync(build_client(migrated_user))["changes"]

    for change, expected in zip(changes, EXPECTED["changes"], strict=True):
        assert change["recordId"] == expected["recordId"]
        assert change["payload"].items() >= expected["payload"].items()


@pytest.mark.parametrize("key", ["entitlement", "course"])
def test_purchases_keep_their_state(migrated_user, key):
    assert post_sync(build_client(migrated_user))[key].items() >= EXPECTED[key].items()


def test_password_still_matches(migrated_user, settings):
    settings.PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]

    assert migrated_user.check_password(PASSWORD)


def test_article_stays_published(migrated_user):
    assert Article.objects.get(id="body-clock").status == "published"
