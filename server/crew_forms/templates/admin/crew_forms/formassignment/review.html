{% extends "admin/audit/record.html" %}
{% load admin_urls %}

{% block form_top %}
{% for submission, rows in submissions %}
  <table class="review-table">
    <caption>{% if forloop.first %}Submitted{% else %}Earlier submission,{% endif %} {{ submission.submitted_at }}</caption>
    <tbody>
      {% for row in rows %}
        <tr>
          <th scope="row">{{ row.label|linebreaksbr }}</th>
          <td>
            {% if row.answer is True or row.answer is False %}
              {{ row.answer|yesno:"Yes,No" }}
            {% elif not row.answer %}
              <span class="quiet">Not answered</span>
            {% elif row.is_signature %}
              <img class="review-signature" alt="Signature" src="{% url opts|admin_urlname:'signature' original.pk submission.pk row.key %}">
            {% else %}
              {{ row.answer|linebreaksbr }}
            {% endif %}
          </td>
        </tr>
      {% endfor %}
      {% if submission.is_attested %}<tr><th scope="row">Attested by</th><td>{{ submission.signer_name }}</td></tr>{% endif %}
      {% if submission.signed_at %}<tr><th scope="row">Signed (by the phone's clock)</th><td>{{ submission.signed_at }}</td></tr>{% endif %}
      {% if submission.staff_comment %}
        <tr class="is-changed"><th scope="row">Returned with the comment</th><td>{{ submission.staff_comment|linebreaksbr }}</td></tr>
      {% endif %}
    </tbody>
  </table>
{% endfor %}
{% endblock %}
