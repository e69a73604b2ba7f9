{% extends "admin/audit/record.html" %}
{% load admin_urls %}

{% block field_sets %}
<div class="review-columns">
  <div>
    <table class="review-table">
      <thead><tr><th scope="col">Field</th><th scope="col">Value</th><th scope="col">Read from the scan</th></tr></thead>
      <tbody>
        {% for row in rows %}
          <tr{% if row.is_changed %} class="is-changed"{% endif %}>
            <th scope="row">{{ row.label|capfirst }}</th>
            <td>{{ row.value|default:"–" }}{% if row.is_changed %}<br><strong>Changed by the seafarer</strong>{% endif %}</td>
            <td>{{ row.reading.value|default:"–" }}{% if row.reading.is_uncertain %} (uncertain){% endif %}</td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
    {{ block.super }}
  </div>
  <div>
    {% for file_key in original.file_keys %}
      {% url opts|admin_urlname:'file' original.pk forloop.counter0 as file_url %}
      {% if is_pdf %}
        <iframe class="review-page" src="{{ file_url }}" title="The document's PDF"></iframe>
        <a href="{{ file_url }}" target="_blank">Open the PDF in a new tab</a>
      {% else %}
        <a href="{{ file_url }}" target="_blank"><img class="review-page" src="{{ file_url }}" alt="Page {{ forloop.counter }}"></a>
      {% endif %}
    {% empty %}
      <p>This document has no scan.</p>
    {% endfor %}
  </div>
</div>
{% endblock %}
