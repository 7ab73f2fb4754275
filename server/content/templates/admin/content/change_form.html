{% extends "admin/change_form.html" %}
{% load admin_urls %}

{% block extrastyle %}
  {{ block.super }}
  <style>
    .vTextField { width: min(100%, 48em); }
    .submit-row button.button { padding: 10px 15px; }
  </style>
{% endblock %}

{% block submit_buttons_bottom %}
  {% if has_change_permission %}
    <div class="submit-row">
      <input type="submit" name="_continue" value="Save draft">
      <button class="button" name="workflow" value="preview">Save and preview</button>
      <button class="button default" name="workflow" value="publish">Save and publish</button>
      {% if original.status == "published" %}
        <button class="button" name="workflow" value="withdraw">Withdraw</button>
      {% endif %}
      {% if original and has_delete_permission %}
        <a class="deletelink" href="{% url opts|admin_urlname:'delete' original.pk|admin_urlquote %}">Delete</a>
      {% endif %}
    </div>
  {% endif %}
{% endblock %}
