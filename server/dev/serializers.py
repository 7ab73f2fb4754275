from typing import Any
from zoneinfo import available_timezones

from rest_framework import serializers

from dev.account_templates import ACCOUNT_TEMPLATES


class TestAccountSerializer(serializers.Serializer[Any]):
    template = serializers.ChoiceField(list(ACCOUNT_TEMPLATES))
    timeZone = serializers.ChoiceField(sorted(available_timezones()))
    # The reserved domain keeps this endpoint from signing in to a normal account.
    email = serializers.RegexField(r"^[a-z0-9-]+@moonstep\.test$")
