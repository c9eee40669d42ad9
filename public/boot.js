// Runs before the first paint, so that a disguised tab never shows the app's own name or icon.
function dressTab() {
  const name = localStorage.getItem('icon') ?? 'Alcove';
  const icon = `icons/${name === 'Alcove' ? 'default' : name.toLowerCase()}`;
  document.title = name;
  document.querySelector('link[rel=icon]').href = `${icon}.svg`;
  document.querySelector('link[rel=apple-touch-icon]').href = `${icon}.png`;
  document.querySelector('link[rel=manifest]').href = `${icon}.webmanifest`;
}

document.documentElement.classList.toggle('insecure', !window.isSecureContext);
dressTab();
window.addEventListener('iconchange', dressTab);
