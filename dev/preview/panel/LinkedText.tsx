import type { ReactElement } from 'react';

const URL_PATTERN = /((?:https?|liasse):\/\/\S+)/;

interface LinkedTextProps {
  text: string;
  onOpenAppLink?: (url: string) => void;
}

export function LinkedText({ text, onOpenAppLink }: LinkedTextProps): ReactElement {
  return (
    <p>
      {text.split(URL_PATTERN).map((part, index) => {
        if (!URL_PATTERN.test(part)) return part;
        return part.startsWith('liasse:') ? (
          <button key={index} className="link" onClick={() => onOpenAppLink?.(part)}>
            {part}
          </button>
        ) : (
          <a key={index} className="link" href={part} target="_blank" rel="noreferrer">
            {part}
          </a>
        );
      })}
    </p>
  );
}
