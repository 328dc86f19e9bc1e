import { renderToStaticMarkup } from 'react-dom/server';
import { LANGUAGE_CODES, LANGUAGES, type Language } from '../../libs/localization/languages';
import { directionIn, wordsIn } from '../../libs/localization/translator';

const PAGES = { privacy: 'privacy.html', terms: 'terms.html', deletion: 'delete-account.html' };

type PageName = keyof typeof PAGES;

const NAMES = Object.keys(PAGES) as PageName[];

const STYLE = `
:root { color-scheme: light dark; font: 1.0625rem/1.6 system-ui, sans-serif }
body { max-width: 40rem; margin: auto; padding: 1rem 1.25rem 3rem; overflow-wrap: anywhere }
nav { display: flex; flex-wrap: wrap; column-gap: 1.25rem }
nav a { padding-block: 0.6rem }
a { color: light-dark(#0f766e, #5eead4) }
a[aria-current] { color: inherit; font-weight: 600; text-decoration: none }
h1 { font-size: 1.75rem; line-height: 1.25 }
h2 { margin-block: 2rem 0; font-size: 1.15rem }
p { margin-block: 0.25rem }
`;

function Page({ name, language, email }: { name: PageName; language: Language; email: string }) {
  const t = wordsIn(language);
  const title = t('legal.pageTitle', { page: t(`legal.${name}.title`) });
  return (
    <html lang={LANGUAGES[language].locale} dir={directionIn(language)}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title}</title>
        <style>{STYLE}</style>
      </head>
      <body>
        <nav>
          {NAMES.map(other => (
            <a key={other} href={PAGES[other]} aria-current={other === name ? 'page' : undefined}>
              {t(`legal.${other}.title`)}
            </a>
          ))}
        </nav>
        <main>
          <h1>{title}</h1>
          {t(`legal.${name}.sections`, { returnObjects: true }).map(section => (
            <section key={section.title}>
              <h2>{section.title}</h2>
              <p>{section.body}</p>
            </section>
          ))}
          <h2>{t('settings.about.contact')}</h2>
          <a href={`mailto:${email}`}>{email}</a>
        </main>
      </body>
    </html>
  );
}

/** The pages that the stores ask for, as HTML by path, with a folder for each language. */
export function renderPages(email: string) {
  const files = new Map<string, string>();
  for (const language of LANGUAGE_CODES) {
    for (const name of NAMES) {
      const html = renderToStaticMarkup(<Page name={name} language={language} email={email} />);
      files.set(`${language}/${PAGES[name]}`, `<!doctype html>\n${html}\n`);
    }
  }
  return files;
}
