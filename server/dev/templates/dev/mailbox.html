<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Moonstep dev mailbox</title>
    <style>
      body { max-width: 44rem; margin: auto; padding: 1rem; background: #16305a; color: #f6f1fb; font-family: system-ui, sans-serif; }
      article { margin-bottom: 1rem; padding: 0.5rem 1.25rem; border-radius: 1.25rem; background: #0e1f3f; }
      pre { font: inherit; white-space: pre-wrap; }
      a { color: #f0c674; }
    </style>
  </head>
  <body>
    <h1>Dev mailbox</h1>
    {% for index, message in entries %}
    <article>
      <h2>{{ message.subject }}</h2>
      <p>To: {{ message.to|join:", " }}</p>
      <pre>{{ message.body|force_escape }}</pre>
      {% for attachment in message.attachments %}
      <p><a href="/dev/mailbox/{{ index }}/{{ forloop.counter0 }}">{{ attachment.filename }}</a></p>
      {% endfor %}
    </article>
    {% empty %}
    <p>No e-mail has been sent since the server started.</p>
    {% endfor %}
  </body>
</html>
