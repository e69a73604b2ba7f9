{% extends "admin/base_site.html" %}
{% load admin_urls static %}

{% block extrahead %}{{ block.super }}<script src="{% url 'admin:jsi18n' %}"></script>{{ media }}{% endblock %}
{% block extrastyle %}{{ block.super }}<link rel="stylesheet" href="{% static 'admin/css/forms.css' %}">{% endblock %}

{% block breadcrumbs %}
<div class="breadcrumbs">
  <a href="{% url 'admin:index' %}">Home</a>
  &rsaquo; <a href="{% url opts|admin_urlname:'changelist' %}">{{ opts.verbose_name_plural|capfirst }}</a>
  &rsaquo; {{ title }}
</div>
{% endblock %}

{% block content %}
<form method="post" enctype="multipart/form-data" novalidate>
  {% csrf_token %}
  {% for error in adminform.form.non_field_errors %}<p class="errornote">{{ error }}</p>{% endfor %}
  {% for field in adminform.form.hidden_fields %}
    {{ field }}
    {% if field.errors %}<p class="errornote">Open the record and choose the decision there.</p>{% endif %}
  {% endfor %}
  {% for fieldset in adminform %}{% include "admin/includes/fieldset.html" %}{% endfor %}
  <div class="submit-row">
    <input type="submit" class="default" value="{{ action_label }}">
    {% if original %}
      {% url opts|admin_urlname:'change' original.pk as record_url %}
      <a class="closelink" href="{% add_preserved_filters record_url %}">Back to the {{ opts.verbose_name }}</a>
    {% endif %}
  </div>
</form>
{% endblock %}
