import uuid
from typing import ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.db import models


class UserManager(BaseUserManager["User"]):
    def create_user(self, email: str, password: str | None, **flags: bool) -> "User":
        user = self.model(email=email.strip().lower(), **flags)
        user.set_password(password)
        user.save()
        return user

    def create_superuser(self, email: str, password: str) -> "User":
        return self.create_user(email, password, is_staff=True, is_superuser=True)

    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=(username or "").strip().lower())


class User(AbstractBaseUser, PermissionsMixin):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    email = models.EmailField(unique=True)
    is_staff = models.BooleanField(default=False)
    created_at = models.DateTimeField(auto_now_add=True)
    # The sync cursor: the number of the account's latest change.
    revision = models.BigIntegerField(default=0)
    # Changes when a backup is restored, which invalidates the cursors that devices hold.
    sync_epoch = models.UUIDField(default=uuid.uuid4)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"


class DeviceSession(models.Model):
    """One issued refresh token, identified by its `jti`. Deleting the row revokes the token."""

    jti = models.CharField(primary_key=True, max_length=64)
    user = models.ForeignKey(User, on_delete=models.CASCADE)
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return self.jti


class Entitlement(models.Model):
    """The account's Pro period. An account that never had Pro has no row."""

    class Source(models.TextChoices):
        SUBSCRIPTION = "subscription"
        COURSE = "course"

    user = models.OneToOneField(User, primary_key=True, on_delete=models.CASCADE)
    source = models.CharField(max_length=12, choices=Source)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"{self.source} until {self.expires_at}"


class PasswordResetCode(models.Model):
    """The account's latest e-mailed code. Using the code deletes the row."""

    user = models.OneToOneField(User, primary_key=True, on_delete=models.CASCADE)
    code_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"code valid until {self.expires_at}"


class AppleIdentity(models.Model):
    # The `sub` claim of Apple's identity token.
    subject = models.CharField(primary_key=True, max_length=255)
    user = models.OneToOneField(User, on_delete=models.CASCADE)
    # Issued by Apple, and stored only to be revoked when the account is deleted.
    refresh_token = models.TextField()

    def __str__(self) -> str:
        return self.subject
