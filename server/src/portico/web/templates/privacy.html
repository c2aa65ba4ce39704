{% extends "base.html" %}
{% block title %}Privacy policy{% endblock %}
{% block metadata %}{% endblock %}
{% block style %}
h2 { margin-top: 12px; font-size: 1.125rem; font-weight: 800; }
p a { color: var(--accent); }
{% endblock %}
{% block cover_icon %}M184 106h32v24h-32zm7 0v-7a9 9 0 0 1 18 0v7{% endblock %}
{% block content %}
<p>You can use Portico without an account. It has no adverts or trackers, and we don’t sell your data.</p>

<h2>What we keep</h2>
<p><strong>Your location.</strong> The app rounds it to about 100 metres and sends it to search near you. We keep it only if you save that area. We don’t keep what you search for.</p>
<p><strong>Your account.</strong> Your e-mail address, a scrambled copy of your password if you set one, what you save, your activity feed, and a code for each phone that gets your notifications.</p>
<p><strong>What you send us.</strong> Feedback, corrections and reports, and the role, work e-mail, phone number and note in a claim. Our moderators read these. Whatever you add to a venue’s page is public, and we remove the location and other hidden details from its photos.</p>
<p><strong>Your network address.</strong> We count its requests for an hour, to limit abuse.</p>

<h2>Who else is involved</h2>
<p><strong>Google</strong> draws the maps, so it sees which part of the map you view. <strong>Sentry</strong> receives a technical report if the app crashes, without your e-mail address, location or searches. <strong>Our mail provider</strong> delivers sign-in links and decisions on claims.</p>

<h2 id="delete-account">Deleting your account</h2>
<p>In the app, open Settings and choose Delete account. Without the app, write to us from your account’s e-mail address.</p>
<p>This removes your account, saves, feed and claims. Your feedback and corrections stay, with no link to you, and so does what you added to a venue’s page.</p>

<h2>Contact</h2>
<p>To see, correct or delete your data, write to <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>. You can also complain to the <a href="https://ico.org.uk">Information Commissioner’s Office</a>.</p>
{% endblock %}
