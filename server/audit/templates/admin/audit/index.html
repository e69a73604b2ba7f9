{% extends "admin/index.html" %}

{% block sidebar %}
<div id="content-related">
  <div class="module">
    <h2>Waiting for review</h2>
    <ul class="actionlist">
      {% if perms.documents.view_document %}
        <li class="viewlink"><a href="{% url 'admin:documents_document_changelist' %}?status__exact=submitted">Documents</a></li>
      {% endif %}
      {% if perms.crew_forms.view_formassignment %}
        <li class="viewlink"><a href="{% url 'admin:crew_forms_formassignment_changelist' %}?status__exact=submitted">Forms</a></li>
      {% endif %}
      {% if perms.crew.view_profilechange %}
        <li class="viewlink"><a href="{% url 'admin:crew_profilechange_changelist' %}?status__exact=pending">Profile changes</a></li>
      {% endif %}
    </ul>
  </div>
</div>
{% endblock %}
