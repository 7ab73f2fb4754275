"""The server-owned state that a `/sync` response carries when its cursor moves."""

from typing import Any

from accounts.entitlements import get_entitlement
from accounts.models import User
from accounts.serializers import EntitlementSerializer
from course.serializers import CourseSerializer
from course.state import build_course_state


def build_account_state(user: User) -> dict[str, Any]:
    course = build_course_state(user)
    return {
        "entitlement": EntitlementSerializer(get_entitlement(user)).data,
        "course": course and CourseSerializer(course).data,
    }
