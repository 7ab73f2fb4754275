"""Fixed-window request counters in PostgreSQL, shared by all server processes."""

from django.conf import settings
from django.db import connection
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.exceptions import Throttled

from core.models import RateLimitCounter

# The ORM cannot express an upsert that increments. `set_config` lets this one commit return
# without waiting for the disk; a crash of PostgreSQL loses only the latest increments.
INCREMENT_COUNTER_SQL = """
    INSERT INTO core_ratelimitcounter AS counter (subject_hash, scope, request_count, expires_at)
    VALUES (%(subject_hash)s, %(scope)s, 1, %(expires_at)s)
    ON CONFLICT (subject_hash, scope) DO UPDATE SET
        request_count = CASE WHEN counter.expires_at > %(now)s
            THEN counter.request_count + 1 ELSE 1 END,
        expires_at = CASE WHEN counter.expires_at > %(now)s
            THEN counter.expires_at ELSE excluded.expires_at END
    RETURNING request_count, expires_at, set_config('synchronous_commit', 'off', true)
"""


def hash_subject(subject: str) -> str:
    return salted_hmac("rate-limit", subject, algorithm="sha256").hexdigest()


def count_request(scope: str, subject: str) -> None:
    """Count one request of `subject`, and raise `Throttled` above `settings.RATE_LIMITS[scope]`.

    Must be called outside a transaction, whose rollback would undo the increment.
    """
    max_request_count, window = settings.RATE_LIMITS[scope]
    now = timezone.now()
    with connection.cursor() as cursor:
        cursor.execute(
            INCREMENT_COUNTER_SQL,
            {
                "subject_hash": hash_subject(subject),
                "scope": scope,
                "now": now,
                "expires_at": now + window,
            },
        )
        request_count, expires_at, _ = cursor.fetchone()
    if request_count > max_request_count:
        raise Throttled(wait=(expires_at - now).total_seconds())


def delete_counter(scope: str, subject: str) -> None:
    RateLimitCounter.objects.filter(subject_hash=hash_subject(subject), scope=scope).delete()


def delete_subject_counters(subject: str) -> None:
    RateLimitCounter.objects.filter(subject_hash=hash_subject(subject)).delete()


def delete_expired_counters() -> None:
    RateLimitCounter.objects.filter(expires_at__lte=timezone.now()).delete()
