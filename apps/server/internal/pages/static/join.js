// Shows the invite code in the URL's fragment, which the server never receives.
const invite = document.getElementById('invite');

function renderInvite() {
  const code = location.hash.slice(1).toUpperCase();
  const isWellFormed = new RegExp(invite.dataset.codePattern).test(code);
  invite.hidden = !isWellFormed;
  document.getElementById('invalid-link').hidden = isWellFormed;
  if (!isWellFormed) return;

  document.getElementById('invite-code').textContent = code;
  document.getElementById('app-link').href = `mossbit://join/${code}`;
  for (const link of document.querySelectorAll('a[hreflang]')) link.hash = code;
}

renderInvite();
window.addEventListener('hashchange', renderInvite);
