"""Shows the messages that the locmem e-mail backend has collected in this process."""

from django.core import mail
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import render


def list_messages() -> list[mail.EmailMessage]:
    # The backend creates `outbox` on first use.
    return getattr(mail, "outbox", [])


def show_mailbox(request: HttpRequest) -> HttpResponse:
    """List the messages, latest first. `?to=` limits them to one recipient."""
    recipient = request.GET.get("to")
    entries = [
        (index, message)
        for index, message in enumerate(list_messages())
        if recipient is None or recipient in message.to
    ]
    return render(request, "dev/mailbox.html", {"entries": entries[::-1]})


def show_attachment(
    request: HttpRequest, message_index: int, attachment_index: int
) -> HttpResponse:
    try:
        _, content, mime_type = list_messages()[message_index].attachments[attachment_index]
    except IndexError as error:
        raise Http404(f"Message {message_index} has no attachment {attachment_index}.") from error
    return HttpResponse(content, content_type=mime_type)
