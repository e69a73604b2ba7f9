{% extends "admin/audit/record.html" %}

{% block form_top %}
<table class="review-table">
  <thead><tr><th scope="col">Field</th><th scope="col">In the profile now</th><th scope="col">Requested</th></tr></thead>
  <tbody>
    {% for row in rows %}
      <tr{% if row.current != row.requested %} class="is-changed"{% endif %}>
        <th scope="row">{{ row.label|capfirst }}</th>
        <td>{{ row.current|default:"–"|linebreaksbr }}</td>
        <td>{{ row.requested|default:"–"|linebreaksbr }}</td>
      </tr>
    {% endfor %}
  </tbody>
</table>
{% if original.changes.correction_note %}
  <p>Accepting a correction note changes no field. Make the correction on the crew member's page.</p>
{% endif %}
{% endblock %}
