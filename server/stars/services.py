from collections import Counter
from uuid import UUID, uuid5

from django.db.models import Sum

from accounts.models import User
from core.errors import RecordRejectedError
from stars.models import StarEvent


class StarLedger:
    """Checks a sequence of new events against the balances and events stored for `user`."""

    def __init__(self, user: User, reversed_event_ids: set[UUID]) -> None:
        events = StarEvent.objects.filter(user=user)
        self.balances: Counter[UUID] = Counter(
            dict(events.values_list("child_id").annotate(Sum("delta")))
        )
        self.events_by_id = events.in_bulk(reversed_event_ids)

    def append_event(self, event: StarEvent) -> None:
        """Count `event` into its child's balance, or raise `RecordRejectedError`."""
        if event.reversed_event_id is not None:
            self.validate_undo(event, event.reversed_event_id)
        balance = self.balances[event.child_id]
        if balance + event.delta < 0:
            raise RecordRejectedError(
                "not_enough_stars", f"Not enough stars: balance {balance}, delta {event.delta}."
            )
        self.balances[event.child_id] += event.delta
        self.events_by_id[event.id] = event

    def validate_undo(self, event: StarEvent, reversed_event_id: UUID) -> None:
        if event.id != uuid5(reversed_event_id, "undo"):
            raise RecordRejectedError(
                "invalid", 'recordId: Must be the UUIDv5 of "undo" in namespace reversedEventId.'
            )
        reversed_event = self.events_by_id.get(reversed_event_id)
        if reversed_event is None or reversed_event.child_id != event.child_id:
            raise RecordRejectedError("not_found", "reversedEventId: No such event of this child.")
        if reversed_event.reversed_event_id is not None:
            raise RecordRejectedError("invalid", "reversedEventId: Must not refer to an undo.")
        if event.delta != -reversed_event.delta:
            raise RecordRejectedError("invalid", f"delta: Must be {-reversed_event.delta}.")
