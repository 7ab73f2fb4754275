from django.core.mail import send_mail

LANGUAGES = ["en", "de"]

# (subject, body) by language.
RESET_CODE_MESSAGES = {
    "en": (
        "Your Moonstep code",
        "Enter this code in Moonstep to choose a new password:\n\n"
        "{code}\n\n"
        "It works once, for {minutes} minutes. If you didn’t ask for it, you can ignore this "
        "e-mail. Your password stays as it is.\n",
    ),
    "de": (
        "Dein Moonstep-Code",
        "Gib diesen Code in Moonstep ein, um ein neues Passwort zu wählen:\n\n"
        "{code}\n\n"
        "Er gilt einmal, für {minutes} Minuten. Wenn du ihn nicht angefordert hast, kannst du "
        "diese E-Mail ignorieren. Dein Passwort bleibt, wie es ist.\n",
    ),
}

PASSWORD_CHANGED_MESSAGES = {
    "en": (
        "Your Moonstep password was changed",
        "Your Moonstep account has a new password, and your other phones were signed out.\n\n"
        "If that wasn’t you or your partner, open Moonstep and choose “Forgot your password?” "
        "on the sign-in screen.\n",
    ),
    "de": (
        "Dein Moonstep-Passwort wurde geändert",
        "Dein Moonstep-Konto hat ein neues Passwort, und eure anderen Handys wurden abgemeldet.\n\n"
        "Wenn das niemand von euch war, öffne Moonstep und wähle bei der Anmeldung "
        "„Passwort vergessen?“.\n",
    ),
}


def send_reset_code_email(email: str, language: str, code: str, minutes: int) -> None:
    subject, body = RESET_CODE_MESSAGES[language]
    send_mail(subject, body.format(code=code, minutes=minutes), None, [email])


def send_password_changed_email(email: str, language: str) -> None:
    subject, body = PASSWORD_CHANGED_MESSAGES[language]
    send_mail(subject, body, None, [email])
