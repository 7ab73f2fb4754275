from zoneinfo import ZoneInfo

from accounts.services import lock_account
from dev.demo_family import DemoFamily
from sync.push import push_ops


def test_every_op_of_the_demo_history_is_applied(user):
    ops = DemoFamily(ZoneInfo("Europe/Berlin"), seed=1).build_history(day_count=90)

    results = push_ops(lock_account(user), ops)

    assert {result["status"] for result in results} == {"applied"}


def test_normal_account_cannot_be_opened(anonymous_client, user):
    body = {"template": "pro-family", "timeZone": "UTC", "email": user.email}

    assert anonymous_client.post("/dev/accounts", body).status_code == 400
