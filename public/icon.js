// Runs before the first paint, so that a disguised tab never shows the app's own name or icon.
function dressTab() {
  const name = localStorage.getItem('icon') ?? 'Alcove';
  document.title = name;
  document.querySelector('link[rel=icon]').href =
    `/icons/${name === 'Alcove' ? 'default' : name.toLowerCase()}.svg`;
}

dressTab();
window.addEventListener('iconchange', dressTab);
