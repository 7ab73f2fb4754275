from dataclasses import dataclass

from django.conf import settings


@dataclass(frozen=True)
class Certification:
    provider: str
    course_id: str


def get_certification() -> Certification | None:
    """Return the operator's certification, or None unless both of its settings have a value."""
    if settings.COURSE_PROVIDER and settings.COURSE_ID:
        return Certification(settings.COURSE_PROVIDER, settings.COURSE_ID)
    return None
