from zoneinfo import ZoneInfo

import pytest
from django.apps import apps
from django.contrib.admin.models import ADDITION, LogEntry
from django.contrib.auth.models import Group, Permission
from django.db import transaction

from accounts.models import AppleIdentity, User
from accounts.passwords import send_reset_code
from accounts.tests.factories import UserFactory, build_client
from accounts.tokens import issue_tokens
from billing.models import StoreTransaction
from core.rate_limits import count_request
from dev.account_templates import ACCOUNT_TEMPLATES
from sync.tests.builders import ENTITY_NAMES, build_delete, build_upsert, post_sync

# Storing a certificate and deleting its file both happen on commit.
pytestmark = pytest.mark.django_db(transaction=True)

ALL_MODELS = apps.get_models(include_auto_created=True)


@pytest.fixture(autouse=True)
def use_empty_storage(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path
    backend = {"BACKEND": "django.core.files.storage.FileSystemStorage"}
    settings.STORAGES = settings.STORAGES | {"default": backend}


@pytest.fixture
def group():
    return Group.objects.create(name="Test group")


def create_full_account(group):
    """Create an account that has a row in every table that can refer to an account."""
    user = UserFactory()
    with transaction.atomic():
        for apply_step in ACCOUNT_TEMPLATES["completed-course"]:
            apply_step(user, ZoneInfo("UTC"))

    client = build_client(user)
    child = build_upsert("child")
    records = [build_upsert(name, child["recordId"]) for name in ENTITY_NAMES if name != "child"]
    post_sync(client, child, *records, build_delete(build_upsert("child")))
    client.post("/course/certificate", {"name": "Ada", "email": user.email})

    issue_tokens(user)
    send_reset_code(user.email, "en")
    count_request("password_by_email", user.email)
    AppleIdentity.objects.create(subject=str(user.pk), user=user, refresh_token="apple-refresh")
    user.groups.add(group)
    user.user_permissions.add(Permission.objects.first())
    LogEntry.objects.log_actions(user.pk, [group], ADDITION)
    return user


def refers_to_account(model):
    targets = {field.related_model for field in model._meta.fields if field.is_relation} - {model}
    return model is User or any(refers_to_account(target) for target in targets)


def list_rows():
    """Return the primary keys of all tables, except the ownerless hashes of store transactions."""
    return {
        model: set(model._base_manager.values_list("pk", flat=True))
        for model in ALL_MODELS
        if model is not StoreTransaction
    }


def list_files(directory):
    return {path for path in directory.rglob("*") if path.is_file()}


def test_full_account_has_a_row_in_every_table_that_refers_to_an_account(group):
    create_full_account(group)

    empty_models = [model for model, rows in list_rows().items() if not rows]

    assert [model for model in empty_models if refers_to_account(model)] == []


def test_deletion_removes_exactly_the_rows_of_the_account(group):
    create_full_account(group)
    expected_rows = list_rows()
    user = create_full_account(group)

    build_client(user).delete("/account")

    assert list_rows() == expected_rows


def test_deletion_removes_exactly_the_files_of_the_account(group, tmp_path):
    create_full_account(group)
    expected_files = list_files(tmp_path)
    user = create_full_account(group)
    assert list_files(tmp_path) > expected_files

    build_client(user).delete("/account")

    assert list_files(tmp_path) == expected_files


def test_other_device_learns_of_the_deletion(anonymous_client, api_client, user):
    body = {"refresh": issue_tokens(user)["refresh"]}

    api_client.delete("/account")

    assert anonymous_client.post("/auth/refresh", body).json()["code"] == "account_deleted"
