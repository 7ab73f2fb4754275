from functools import cache
from typing import Any
from zoneinfo import available_timezones

from rest_framework import serializers

from accounts.serializers import EntitlementSerializer
from billing.models import Product
from course.serializers import CourseSerializer

# `available_timezones` reads the whole time-zone database on every call.
get_time_zone_names = cache(available_timezones)


class ReceiptSerializer(serializers.Serializer[Any]):
    store = serializers.CharField(max_length=20, help_text="`app_store` or `google_play`.")
    productId = serializers.ChoiceField(Product.values, source="product_id")
    receipt = serializers.CharField(
        max_length=20_000, help_text="A signed transaction or a purchase token."
    )
    timeZone = serializers.CharField(source="time_zone", help_text="An IANA time-zone name.")

    def validate_timeZone(self, name: str) -> str:  # noqa: N802
        if name not in get_time_zone_names():
            raise serializers.ValidationError("Not an IANA time-zone name.")
        return name


class PurchaseStateSerializer(serializers.Serializer[Any]):
    entitlement = EntitlementSerializer()
    course = CourseSerializer(allow_null=True)
