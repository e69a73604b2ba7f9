{% extends "admin/change_form.html" %}
{% load admin_urls static %}

{% block extrastyle %}{{ block.super }}<link rel="stylesheet" href="{% static 'audit/review.css' %}">{% endblock %}

{% block object-tools-items %}
  {% for decision in decisions %}
    {% url opts|admin_urlname:'decide' original.pk decision.name as decision_url %}
    <li><a class="decision" href="{% add_preserved_filters decision_url|add:revision_query %}">{{ decision.name }}</a></li>
  {% endfor %}
  {% if perms.audit.view_auditentry %}{{ block.super }}{% endif %}
{% endblock %}
