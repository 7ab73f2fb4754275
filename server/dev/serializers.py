from typing import Any
from zoneinfo import available_timezones

from rest_framework import serializers

from dev.account_templates import ACCOUNT_TEMPLATES


class TestAccountSerializer(serializers.Serializer[Any]):
    template = serializers.ChoiceField(list(ACCOUNT_TEMPLATES))
    timeZone = serializers.ChoiceField(sorted(available_timezones()))
    # The reserved domain keeps this endpoint from signing in to a normal account.
    email = serializers.RegexField(r"^[a-z0-9-]+@moonstep\.test$")
    # For benchmarks: a generated family with this many days of records, added to the template.
    historyDays = serializers.IntegerField(min_value=0, max_value=5000, default=0)
    seed = serializers.IntegerField(default=1)
