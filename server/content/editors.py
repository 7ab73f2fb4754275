from django.contrib.auth.models import Group, Permission
from django.db import transaction

from accounts.models import User

EDITOR_GROUP_NAME = "Editors"


@transaction.atomic
def create_editor(email: str, password: str | None) -> User:
    """Create a staff account whose permissions cover articles and quizzes only."""
    group, _ = Group.objects.get_or_create(name=EDITOR_GROUP_NAME)
    group.permissions.set(
        Permission.objects.filter(
            content_type__app_label="content",
            content_type__model__in=["article", "quiz", "question"],
        )
    )
    editor = User.objects.create_user(email, password, is_staff=True)
    editor.groups.add(group)
    return editor
