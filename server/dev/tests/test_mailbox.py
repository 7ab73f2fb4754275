from django.core.mail import send_mail


def test_mailbox_shows_only_the_selected_recipient(client):
    send_mail("For Ada", "", None, ["ada@example.com"])
    send_mail("For Ben", "", None, ["ben@example.com"])

    page = client.get("/dev/mailbox", {"to": "ada@example.com"}).text

    assert ("For Ada" in page, "For Ben" in page) == (True, False)
