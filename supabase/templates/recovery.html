<div style="font-family: Arial, Helvetica, sans-serif; color: #0a0a0a; max-width: 480px">
  <h2>Reset your password</h2>
  <p>Enter this code in Ridgebook:</p>
  <p style="font-size: 32px; font-weight: bold; letter-spacing: 4px">{{ .Token }}</p>
  <p style="color: #4c515b">If you did not ask for it, you can ignore this message.</p>
</div>
