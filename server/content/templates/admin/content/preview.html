{% extends "admin/base_site.html" %}
{% load admin_urls %}

{% block extrastyle %}
  {{ block.super }}
  <style>
    .previews { display: flex; flex-wrap: wrap; gap: 24px; align-items: flex-start; }
    .preview { box-sizing: border-box; width: 390px; max-width: 100%; padding: 20px; border-radius: 20px; background: #0e1f3f; }
    .preview, .preview * { color: #f6f1fb; }
    .preview p, .preview li { font-size: 16px; line-height: 1.5; }
    .preview h2 { font-size: 20px; margin-top: 1.2em; }
    .preview .title { font-size: 28px; margin-top: 0; }
    .preview a, .preview .correct { color: #f0c674; }
    .preview blockquote { margin: 16px 0; padding: 8px 16px; border: 0; border-radius: 14px; background: #1f3d6b; }
  </style>
{% endblock %}

{% block content %}
  <p><a href="{% url opts|admin_urlname:'change' item.pk|admin_urlquote %}">Back to editing</a></p>
  <div class="previews">
    {% for translation in translations %}
      <article class="preview" lang="{{ translation.language }}">
        <h2 class="title">{{ translation.title }}</h2>
        {% if translation.bodyHtml %}
          <p>{{ translation.summary }} ({{ translation.minutes }} min)</p>
          {{ translation.bodyHtml|safe }}
        {% endif %}
        {% for question in translation.questions %}
          <h2>{{ forloop.counter }}. {{ question.text }}</h2>
          <ol type="A">
            {% for option in question.options %}
              {% if forloop.counter0 == question.correctIndex %}
                <li class="correct">{{ option }} ✓</li>
              {% else %}
                <li>{{ option }}</li>
              {% endif %}
            {% endfor %}
          </ol>
          <blockquote><p>{{ question.explanation }}</p></blockquote>
        {% endfor %}
      </article>
    {% endfor %}
  </div>
{% endblock %}
