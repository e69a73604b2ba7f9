{% extends "admin/base_site.html" %}

{% block content %}
<p>Copy the key now. It is not stored, and cannot be shown again.</p>
<p><code>{{ secret }}</code></p>
<p><a href="{% url 'admin:integration_integrationkey_changelist' %}">Back to the keys</a></p>
{% endblock %}
