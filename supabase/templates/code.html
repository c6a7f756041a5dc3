<p>Type this code into Kidney Nutrient Tracker:</p>
<h1>{{ .Token }}</h1>
<p>If you did not ask for it, you can ignore this message.</p>
